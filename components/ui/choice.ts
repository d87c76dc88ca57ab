/** One of the values that a control offers. */
export interface Choice<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value extends string> {
  /** What is being chosen. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}
