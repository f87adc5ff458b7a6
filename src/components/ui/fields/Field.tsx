import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewInstance } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/useColors';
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
export function Field({
  label,
  hint,
  error,
  reveal,
  children,
}: FieldProps & { children: ReactNode }) {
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
      {hint && (
        <Text type="detail" color="muted">
          {hint}
        </Text>
      )}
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
