import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import { layoutStyles } from '../../styles/layoutStyles';
import { fontFamilies, MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import { isSendShortcut } from '../../utils/isSendShortcut';
import { MAX_QUESTION_LENGTH, validateQuestion } from '../../utils/validateQuestion';
import ActionBar from '../layout/ActionBar';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';

const LABEL = 'Ask about this build';
const CONTROL_HEIGHT = 48;

/** `onSend` rejects if the question was not stored, which puts the text back. */
export default function Composer({ isDisabled, isSendDisabled, onSend }) {
  const [text, setText] = useState('');
  const [writeError, setWriteError] = useState(null);
  const { question, length, error: lengthError } = validateQuestion(text);
  const isSendable = !isSendDisabled && length > 0 && !lengthError;
  const error = lengthError ?? writeError;

  async function sendQuestion() {
    setText('');
    setWriteError(null);
    try {
      await onSend(question);
    } catch {
      setText((laterText) => text + laterText);
      setWriteError(DEVICE_WRITE_FAILURE);
    }
  }

  function handleKeyPress(event) {
    if (!isSendShortcut(event.nativeEvent)) return;
    event.preventDefault();
    if (isSendable) sendQuestion();
  }

  return (
    <ActionBar>
      <View style={styles.composer}>
        {error && <ErrorText>{error}</ErrorText>}
        <View style={styles.controls}>
          <TextInput
            multiline
            // A textarea has two rows by default. On a phone, `rows` would stop the input growing.
            rows={Platform.select({ web: 1 })}
            aria-label={LABEL}
            aria-disabled={isDisabled}
            aria-invalid={Boolean(lengthError)}
            editable={!isDisabled}
            placeholder={LABEL}
            placeholderTextColor={palette.tertiary}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            value={text}
            onChangeText={setText}
            onKeyPress={handleKeyPress}
            style={[styles.input, isDisabled && styles.disabled, lengthError && styles.invalid]}
          />
          <IconButton
            icon="send"
            label="Send"
            size={22}
            disabled={!isSendable}
            onPress={sendQuestion}
            style={[styles.send, !isSendable && styles.disabled]}
          />
        </View>
        <View style={layoutStyles.tightRow}>
          <Typography
            variant="caption"
            tone="tertiary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[layoutStyles.fill, styles.footnote]}
          >
            Answers can be wrong. Asking won’t change your build.
          </Typography>
          {length > 0 && (
            <Typography
              variant="caption"
              tone={lengthError ? 'error' : 'tertiary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.footnote}
            >
              {`${length.toLocaleString('en-GB')}/${MAX_QUESTION_LENGTH.toLocaleString('en-GB')}`}
            </Typography>
          )}
        </View>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  composer: { flex: 1, gap: 6, marginBottom: -4 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 112,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.strongBorder,
    color: palette.text,
    fontFamily: fontFamilies.regular,
    // Below 16 points, Safari on iOS zooms the page when the field takes focus.
    fontSize: 16,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  invalid: { borderColor: palette.error },
  disabled: { opacity: 0.5 },
  send: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radii.button,
    backgroundColor: palette.buttonStart,
  },
  footnote: { fontSize: 12 },
});
