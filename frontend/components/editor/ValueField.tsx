import type { Typed } from '@smart-trainer/core/workout/rows';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CORNER, GAP, PALETTE, SIZE } from '@/constants/Theme';
import { clock } from '@/services/clock';

interface ValueFieldProps {
  label: string;
  /** The value, as shown while nothing is typed. */
  text: string;
  typed: Typed | undefined;
  /** What the field takes. Shown when the typed text has a fault. */
  rule: string;
  /** The value in other words, beside the label. It is read out when a button changes it. */
  hint?: string;
  /** Puts the label inside the field, for one that is usually empty. */
  labelInside?: boolean;
  inputMode?: TextInputProps['inputMode'];
  onType: (text: string) => void;
  onDone: () => void;
  /** Adds − and + buttons. */
  onNudge?: (by: 1 | -1) => void;
}

/** "9" on the way to "90" is no mistake, so a fault is shown only once the typing rests. */
const TYPING_REST_MS = 900;

export default function ValueField({
  label,
  text,
  typed,
  rule,
  hint,
  labelInside,
  inputMode,
  onType,
  onDone,
  onNudge,
}: ValueFieldProps) {
  const { t } = useTranslation();
  const ruleId = useId();
  const [isFocused, setFocused] = useState(false);
  const [restedOn, setRestedOn] = useState(typed?.text);
  useEffect(() => clock.after(TYPING_REST_MS, () => setRestedOn(typed?.text)), [typed?.text]);
  const isWrong = typed?.fault !== undefined && (!isFocused || restedOn === typed.text);

  const nudger = (by: 1 | -1) =>
    onNudge && (
      <IconButton
        icon={by > 0 ? Plus : Minus}
        label={t(by > 0 ? 'common.increase' : 'common.decrease', { label })}
        tone="accent"
        onPress={() => onNudge(by)}
        style={styles.nudger}
      />
    );

  return (
    <View style={styles.field}>
      {!labelInside && (
        <Row spread style={styles.heading}>
          <Text aria-hidden variant="field">
            {label}
          </Text>
          <Text aria-live="polite" variant="caption">
            {hint}
          </Text>
        </Row>
      )}
      <Row style={[styles.well, isFocused && styles.focused, isWrong && styles.wrong]}>
        {nudger(-1)}
        <TextInput
          aria-label={label}
          accessibilityHint={isWrong ? rule : hint}
          {...(isWrong && { 'aria-invalid': true, 'aria-describedby': ruleId })}
          value={typed?.text ?? text}
          placeholder={labelInside ? label : undefined}
          placeholderTextColor={PALETTE.muted}
          inputMode={inputMode}
          // Units are letters, so a number pad would not do. Android shows its usual keyboard.
          keyboardType={inputMode ? undefined : 'numbers-and-punctuation'}
          keyboardAppearance="dark"
          enterKeyHint="done"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={24}
          maxFontSizeMultiplier={1.3}
          selectTextOnFocus
          onChangeText={onType}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            if (typed) onDone();
          }}
          style={styles.input}
        />
        {nudger(1)}
      </Row>
      {isWrong && (
        <Text id={ruleId} role="alert" variant="caption" tone="danger" style={styles.heading}>
          {rule}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 96, gap: GAP.xs },
  heading: { paddingHorizontal: GAP.xs },
  well: {
    gap: 0,
    backgroundColor: PALETTE.screen,
    borderRadius: CORNER.input,
    borderWidth: 2,
    borderColor: PALETTE.hairline,
  },
  focused: { borderColor: PALETTE.sky },
  wrong: { borderColor: PALETTE.red },
  nudger: { backgroundColor: 'transparent' },
  // The well's border shows the focus, in place of the browser's ring.
  input: {
    flex: 1,
    minWidth: 0,
    width: 0,
    minHeight: SIZE.touch,
    padding: 0,
    color: PALETTE.text,
    fontSize: 16,
    fontWeight: '700',
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
