import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/dialogs';
import { FormScroller, useCramped } from '@/components/ui/FormScroller';
import { Screen } from '@/components/ui/Screen';
import { raiseTapShield } from '@/components/ui/TapShield';
import { offerUndo, useTask } from '@/components/ui/tasks';
import { layout, Text } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import type { Dog } from '@/utils/model/records';
import { DogHeading } from './dogs/DogAvatar';
import { replace, type Destination } from './routes';

/** Ends the form after a question. `run` may give the words for the toast, or false if the owner backed out. */
type Deletion = { noun: string; run: () => Promise<string | false | void>; warning?: string };

type Saved = void | false | string | { done: string; undo: () => Promise<void> } | Destination;

type Props<T> = {
  title: string;
  /** The one that it is about. */
  dog?: Dog;
  form: { edited: boolean; submit: () => T | null };
  /**
   * Resolves to the words for the toast, with any Undo. After a question, it may be false if the owner
   * backed out, or the screen that they chose to open in its place.
   */
  save: (value: T) => Promise<Saved>;
  saveLabel?: string;
  /** A second way to save, which calls `run` in place of leaving. */
  another?: { label: string; run: (value: T) => void };
  /** What saving will lead to, shown beside Save. It may hold several lines. */
  outcome?: string;
  deletion?: Deletion;
  children: ReactNode;
};

const styles = StyleSheet.create({
  // With large text, Cancel drops to a line of its own.
  header: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'flex-end' },
  heading: { flexGrow: 1, flexBasis: '62%' },
  save: { flexGrow: 4 },
});

export const confirmDiscard = () =>
  confirm({ title: 'Discard your changes?', cancel: 'Keep editing' }, 'Discard');

export function FormScreen<T>(props: Props<T>) {
  const { title, dog, form, save, saveLabel = 'Save', another, outcome, deletion } = props;
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const task = useTask();
  const { cramped, measure } = useCramped();
  const finished = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!form.edited || finished.current) return;
        event.preventDefault();
        void confirmDiscard().then((discard) => discard && navigation.dispatch(event.data.action));
      }),
    [navigation, form.edited],
  );

  const finish = (work: () => Promise<Saved>, done: string, then: () => void, failure?: string) =>
    task.run(async () => {
      // The screen can still be pressed while it slides away.
      if (finished.current) return;
      const saved = await work();
      if (saved === false) return;
      finished.current = true;
      if (Array.isArray(saved)) return replace(saved);
      if (typeof saved === 'object') offerUndo(saved.done, saved.undo);
      else toast(saved || done);
      then();
    }, failure);

  function exit() {
    if (navigation.isFocused()) navigation.goBack();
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

  async function remove({ noun, run, warning = '' }: Deletion) {
    const question = { title: `Delete this ${noun}?`, message: `${warning}This can’t be undone.` };
    if (await confirm(question, 'Delete'))
      await finish(run, 'Deleted', exit, 'Nothing was changed.');
  }

  function saveAndStay(value: T) {
    another?.run(value);
    raiseTapShield();
    finished.current = false;
  }

  const anotherButton = another && (
    <Button label={another.label} style={layout.grow} onPress={() => submit(saveAndStay)} />
  );

  const header = (
    <View onLayout={(event) => measure('header', event)} style={[layout.wrap, styles.header]}>
      <View style={[layout.row, styles.heading]}>
        <DogHeading dog={dog} title={title} />
      </View>
      <Button kind="plain" label="Cancel" onPress={navigation.goBack} />
    </View>
  );

  const outcomeLine = outcome && (
    <Text
      type="label"
      aria-live="polite"
      onLayout={(event) => measure('outcome', event)}
      style={layout.centered}
    >
      {outcome}
    </Text>
  );

  // When it is cramped, only Save stays fixed. The fields keep their place in the tree, and their focus.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      <View onLayout={(event) => measure('room', event)} style={layout.fill}>
        <Screen
          header={!cramped && header}
          footer={
            <>
              {!cramped && outcomeLine}
              <View style={layout.wrap}>
                {!cramped && anotherButton}
                <Button
                  kind="filled"
                  label={saveLabel}
                  busy={task.busy}
                  style={styles.save}
                  onPress={() => submit(exit)}
                />
              </View>
            </>
          }
        >
          <FormScroller cramped={cramped}>
            {cramped && header}
            {props.children}
            {cramped && outcomeLine}
            {cramped && anotherButton}
            {deletion && (
              <Button label={`Delete ${deletion.noun}`} onPress={() => remove(deletion)} />
            )}
          </FormScroller>
        </Screen>
      </View>
    </KeyboardAvoidingView>
  );
}
