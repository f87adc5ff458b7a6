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
export type ConfirmedAction = {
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

type Saved = void | false | string;

type Props<T> = {
  heading: ReactNode;
  form: { edited: boolean; submit: () => T | null };
  /** Resolves to false if the owner backed out of a question, or to the words for the toast. */
  save: (value: T) => Promise<Saved>;
  saveLabel?: string;
  /** Where Save leads, if not back. */
  leave?: NavigationAction;
  /** A second way to save, after the fields, which calls `run` in place of leaving. */
  another?: { label: string; run: (value: T) => void };
  /** What saving will lead to, shown beside Save. It may hold several lines. */
  outcome?: string;
  confirmedAction?: ConfirmedAction;
  children: ReactNode;
};

export const deletion = (noun: string, run: ConfirmedAction['run']): ConfirmedAction => ({
  label: `Delete ${noun}`,
  title: `Delete this ${noun}?`,
  message: 'This can’t be undone.',
  action: 'Delete',
  done: 'Deleted',
  run,
});

export const confirmDiscard = () =>
  confirm({ title: 'Discard your changes?', cancel: 'Keep editing' }, 'Discard');

export function FormScreen<T>({
  heading,
  form,
  save,
  saveLabel = 'Save',
  leave,
  another,
  outcome,
  confirmedAction,
  children,
}: Props<T>) {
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

  const finish = (work: () => Promise<Saved>, done: string, then: () => void, failure?: string) =>
    task.run(async () => {
      // The screen can still be pressed while it slides away.
      if (finished.current) return;
      const saved = await work();
      if (saved === false) return;
      finished.current = true;
      toast(saved || done);
      then();
    }, failure);

  function exit(to?: NavigationAction) {
    if (to) navigation.dispatch(to);
    else if (navigation.isFocused()) navigation.goBack();
  }

  function submit(then: (value: T) => void) {
    const value = form.submit();
    if (value)
      void finish(
        () => save(value),
        outcome ? `Saved. ${outcome}` : 'Saved',
        () => then(value),
      );
  }

  async function end({ title, message, action, run, done, leave: to }: ConfirmedAction) {
    if (await confirm({ title, message }, action))
      await finish(run, done, () => exit(to), 'Nothing was changed.');
  }

  const endButton = confirmedAction && (
    <Button kind="soft" label={confirmedAction.label} onPress={() => end(confirmedAction)} />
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
              {confirmedAction?.besideSave && endButton}
              <Button
                label={saveLabel}
                busy={task.busy}
                onPress={() => submit(() => exit(leave))}
                style={layout.grow}
              />
            </DoubleTapGuard>
          </>
        }
      >
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false} style={layout.page}>
            <RevealContext value={reveal}>{children}</RevealContext>
            {another && (
              <Button
                kind="soft"
                label={another.label}
                onPress={() =>
                  submit((value) => {
                    another.run(value);
                    finished.current = false;
                  })
                }
              />
            )}
            {!confirmedAction?.besideSave && endButton}
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}
