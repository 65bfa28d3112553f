/** States to go back and forth between. A new one drops those that were undone. */
export class History<State> {
  private states: readonly State[];
  private at = 0;

  constructor(first: State) {
    this.states = [first];
  }

  get current(): State {
    return this.states[this.at];
  }

  get canUndo(): boolean {
    return this.at > 0;
  }

  get canRedo(): boolean {
    return this.at < this.states.length - 1;
  }

  add(state: State): void {
    this.states = [...this.states.slice(0, ++this.at), state];
  }

  undo(): void {
    if (this.canUndo) this.at--;
  }

  redo(): void {
    if (this.canRedo) this.at++;
  }
}
