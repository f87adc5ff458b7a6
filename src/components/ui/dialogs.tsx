import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/config/theme';
import { Button } from './Button';
import { openDialog } from './DialogHost';
import { Box, layout, Text, useColors } from './themed';
import { dismissToast } from './Toast';

const styles = StyleSheet.create({
  line: { paddingVertical: 16 },
  bar: { height: 8, borderRadius: RADIUS.round },
});

function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.row, styles.line]}
    >
      {/* The system turns this even while JavaScript is busy parsing a large file. */}
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Box ground="accentSoft" style={[layout.fill, styles.bar]}>
        <Box ground="accent" style={[styles.bar, { width: `${percent}%` }]} />
      </Box>
      <Text type="label" color="muted">
        {percent}%
      </Text>
    </View>
  );
}

/** The first answer stands out, unless the question `isOpen`. */
type Question = { title: string; message?: string; cancel?: string; isOpen?: boolean };

/** Shows `body`, whose controls give the answer. Resolves to undefined if the dialog is dismissed. */
export function ask<T>(
  { cancel = 'Cancel', ...text }: Question,
  body: (answer: (value: T) => void) => ReactNode,
) {
  dismissToast();
  return new Promise<T | undefined>((resolve) => {
    const answer = (value?: T) => {
      dialog.close();
      resolve(value);
    };
    const dismiss = () => answer();
    const dialog = openDialog({
      ...text,
      dismiss,
      body: (
        <>
          {body(answer)}
          <Button label={cancel} onPress={dismiss} />
        </>
      ),
    });
  });
}

/** Asks for one of some answers, each given by its label. */
export const askAmong = <T,>(question: Question, answers: Record<string, T>, details?: ReactNode) =>
  ask<T>(question, (answer) => (
    <>
      {details}
      {Object.entries(answers).map(([label, value], index) => (
        <Button
          key={label}
          kind={index === 0 && !question.isOpen ? 'filled' : 'soft'}
          label={label}
          onPress={() => answer(value)}
        />
      ))}
    </>
  ));

export const confirm = async (question: Question, action: string) =>
  (await askAmong(question, { [action]: true })) ?? false;

export const tell = (title: string, message: string) =>
  ask({ title, message, cancel: 'OK' }, () => null);

/** Covers the app with a progress bar from now until `work` ends. */
export async function withProgress<T>(
  title: string,
  work: (progress: (share: number) => void) => Promise<T>,
) {
  const bar = (percent: number) => <ProgressBar label={title} percent={percent} />;
  const dialog = openDialog({ title, body: bar(0) });
  let shown = 0;
  const progress = (share: number) => {
    const percent = Math.floor(share * 100);
    if (percent === shown) return;
    shown = percent;
    dialog.redraw(bar(percent));
  };
  try {
    return await work(progress);
  } finally {
    dialog.close();
  }
}
