import Typography from '../ui/Typography';
import { messageStyles } from './messageStyles';

/** A message's text exactly as written. */
export default function PlainText({ text }) {
  return (
    <Typography selectable style={messageStyles.text}>
      {text}
    </Typography>
  );
}
