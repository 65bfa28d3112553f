declare module 'saxen' {
  /** The markup at hand, and its line counted from 0 within the text that the parser currently holds. */
  export type GetContext = () => { data?: string; line: number };

  interface Listeners {
    openTag(
      name: string,
      getAttributes: () => Record<string, string | undefined>,
      decode: unknown,
      isSelfClosing: boolean,
      getContext: GetContext,
    ): void;
    closeTag(name: string): void;
    text(text: string): void;
    cdata(text: string): void;
    question(): void;
    attention(markup: string): void;
    error(error: Error, getContext: GetContext): void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): this;
    write(xml: string): this;
    end(): void;
  }
}
