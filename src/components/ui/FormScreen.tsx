import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { confirm } from './dialogs';
import { DoubleTapGuard } from './DoubleTapGuard';
import { RevealContext } from './fields/Field';
import { layout } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { toast } from './Toast';
import { useTask } from './useTask';

/** Something other than Save that ends the form, after a question. */
export type Ending = {
  label: string;
  title: string;
  message: string;
  action: string;
  done: string;
  run: () => Promise<void>;
  leave?: NavigationAction;
  /** Otherwise it comes after the last field. */
  besideSave?: true;
};

type Props<T> = {
  heading: ReactNode;
  form: { edited: boolean; submit: () => T | null };
  save: (value: T) => Promise<void>;
  /** What saving will lead to, shown beside Save. */
  outcome?: string;
  ending?: Ending;
  children: ReactNode;
};

export const deletion = (noun: string, run: Ending['run']): Ending => ({
  label: `Delete ${noun}`,
  title: `Delete this ${noun}?`,
  message: 'This can’t be undone.',
  action: 'Delete',
  done: 'Deleted',
  run,
});

export const confirmDiscard = () =>
  confirm({ title: 'Discard your changes?', cancel: 'Keep editing' }, 'Discard');

export function FormScreen<T>({ heading, form, save, outcome, ending, children }: Props<T>) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const task = useTask();
  const finished = useRef(false);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!form.edited || finished.current) return;
        event.preventDefault();
        void confirmDiscard().then((discard) => discard && navigation.dispatch(event.data.action));
      }),
    [navigation, form.edited],
  );

  const reveal = useCallback((field: View) => {
    if (content.current)
      field.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - 16 }));
  }, []);

  const finish = (work: () => Promise<void>, done: string, leave?: NavigationAction) =>
    task.run(async () => {
      // The screen can still be pressed while it slides away.
      if (finished.current) return;
      await work();
      finished.current = true;
      toast(done);
      if (leave) navigation.dispatch(leave);
      else if (navigation.isFocused()) navigation.goBack();
    });

  function submit() {
    const value = form.submit();
    if (value) void finish(() => save(value), outcome ? `Saved. ${outcome}` : 'Saved');
  }

  async function end({ title, message, action, run, done, leave }: Ending) {
    if (await confirm({ title, message }, action)) await finish(run, done, leave);
  }

  const endButton = ending && (
    <Button kind="soft" label={ending.label} onPress={() => end(ending)} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      <Screen
        header={
          <>
            {heading}
            <Button kind="plain" label="Cancel" onPress={navigation.goBack} />
          </>
        }
        footer={
          <>
            {outcome && (
              <Text type="label" aria-live="polite" style={layout.centered}>
                {outcome}
              </Text>
            )}
            <DoubleTapGuard style={layout.wrap}>
              {ending?.besideSave && endButton}
              <Button label="Save" busy={task.busy} onPress={submit} style={layout.grow} />
            </DoubleTapGuard>
          </>
        }
      >
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false} style={layout.page}>
            <RevealContext value={reveal}>{children}</RevealContext>
            {!ending?.besideSave && endButton}
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
