import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { CORNER, GAP, PALETTE, SIZE } from '@/constants/Theme';
import type { Icon } from './icon';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Takes the place of the hint. */
  error?: string;
  hint?: string;
  icon?: Icon;
  /** A unit, shown at the end of the field. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A well in the screen's colour, so it belongs inside a card. */
export default function TextField({
  label,
  error,
  hint,
  icon: Glyph,
  suffix,
  style,
  secureTextEntry,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const note = error ?? hint;
  const description = note && { 'aria-describedby': noteId, 'aria-invalid': error !== undefined };
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="field">
        {label}
      </Text>
      <Row style={[styles.well, isFocused && styles.focused, error !== undefined && styles.wrong]}>
        {Glyph && <Glyph size={20} color={PALETTE.muted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={PALETTE.muted}
          keyboardAppearance="dark"
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...description}
          {...rest}
          style={[styles.input, rest.multiline && styles.lines]}
        />
        {suffix !== undefined && <Text tone="muted">{suffix}</Text>}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            tone="muted"
            onPress={() => setRevealed(!isRevealed)}
            style={styles.reveal}
          />
        )}
      </Row>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.sm },
  well: {
    backgroundColor: PALETTE.screen,
    borderRadius: CORNER.input,
    borderWidth: 2,
    borderColor: PALETTE.hairline,
    paddingHorizontal: 14,
  },
  focused: { borderColor: PALETTE.sky },
  wrong: { borderColor: PALETTE.red },
  // The well's border shows the focus, in place of the browser's ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 4,
    color: PALETTE.text,
    fontSize: 16,
    fontWeight: '600',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
  reveal: { backgroundColor: 'transparent', marginRight: -GAP.sm },
});
