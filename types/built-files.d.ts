// So that types can be checked before the viewers are built.
declare module '~/viewer/dist/*.json' {
  const bundle: import('./viewer').ViewerBundle;
  export default bundle;
}
