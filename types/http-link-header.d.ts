declare module 'http-link-header' {
  export default class LinkHeader {
    static parse(value: string): LinkHeader;
    rel(relation: string): { uri: string; hreflang?: string | string[] }[];
  }
}
