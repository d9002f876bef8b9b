declare module 'saxen' {
  export class Parser {
    on(
      eventName: 'openTag',
      listener: (
        elementName: string,
        getAttributes: () => Record<string, string>,
        decodeEntities: (text: string) => string,
      ) => void,
    ): void;
    parse(xml: string): void;
  }
}
