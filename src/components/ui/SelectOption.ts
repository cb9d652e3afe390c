export interface SelectOption<Value> {
  value: Value;
  label: string;
}
