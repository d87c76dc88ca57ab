/** Whether a browser runs a `<script>` of this type. Other types, such as JSON and templates, are data. */
export function isRunnableType(type: string | null): boolean {
  return /^\s*(|module|(text|application)\/(x-)?(java|ecma)script(;.*)?)\s*$/i.test(type ?? '');
}
