import {
  Children,
  createContext,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
  type ViewInstance,
} from 'react-native';
import { Hint, Icon, layout, Text, useColors } from '@/components/ui/themed';
import { RADIUS, TYPE } from '@/config/theme';

export type FieldProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Each new object here scrolls the field into view. */
  reveal?: object;
};

export type InputProps<T> = FieldProps & {
  value: T;
  onChange: (value: T) => void;
  onBlur?: () => void;
};

export const RevealContext = createContext((_field: ViewInstance) => {});

/** The label, hint and error around a control. */
export function Field({ label, hint, error, reveal, children }: PropsWithChildren<FieldProps>) {
  const view = useRef<ViewInstance>(null);
  const scrollTo = useContext(RevealContext);

  useEffect(() => {
    if (reveal && view.current) scrollTo(view.current);
  }, [reveal, scrollTo]);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <View ref={view} collapsable={false} style={{ gap: 6 }}>
      <Text type="label">{label}</Text>
      {children}
      {error && (
        <View role="alert" style={[layout.row, { gap: 6 }]}>
          <Icon name="alert" color="caution" size={18} />
          <Text type="label" color="caution">
            {error}
          </Text>
        </View>
      )}
      {hint && <Hint>{hint}</Hint>}
    </View>
  );
}

/** The box that every input is drawn in, and the text inside it. */
export function useInputStyle(error?: string) {
  const colors = useColors();
  return {
    box: {
      minHeight: 48,
      paddingLeft: 14,
      paddingRight: 14,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: error ? colors.caution : colors.outline,
      backgroundColor: colors.input,
    },
    text: { color: colors.text, fontSize: TYPE.body.fontSize },
  };
}

const NARROWEST = 160;

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1 } });

/** Short fields, two to a line where there is room. */
export function Pair({ children }: { children: ReactNode }) {
  const half = [styles.half, { flexBasis: NARROWEST * useWindowDimensions().fontScale }];
  return (
    <View style={[layout.wrap, { gap: 12 }]}>
      {Children.map(children, (child) => child && <View style={half}>{child}</View>)}
    </View>
  );
}

type Props = InputProps<string> &
  Pick<
    TextInputProps,
    'inputMode' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'selectTextOnFocus'
  >;

export function TextInputBox({ label, hint, error, reveal, onChange, ...input }: Props) {
  const { box, text } = useInputStyle(error);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      // iOS brings a multiline input above the keyboard only if it doesn't scroll by itself.
      scrollEnabled={false}
      onChangeText={onChange}
      style={[
        box,
        text,
        { paddingVertical: 12 },
        input.multiline && { minHeight: 88, textAlignVertical: 'top' },
      ]}
      {...input}
    />
  );
}

export const TextField = (props: Props) => (
  <Field {...props}>
    <TextInputBox {...props} />
  </Field>
);
