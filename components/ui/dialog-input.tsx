import { useState, type ReactElement } from 'react';
import { Input, type InputProps } from './input';

/** It starts with what has been typed. Later props reach a dialog's content a render late, and would move the caret. */
export function DialogInput({ typed, ...props }: InputProps & { typed: string }): ReactElement {
  const [opening] = useState(typed);
  return <Input defaultValue={opening} {...props} />;
}
