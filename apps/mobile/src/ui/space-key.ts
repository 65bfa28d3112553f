/** On a phone, a hardware keyboard presses any control by itself. */
export function pressedBySpace(_onPress: () => void): object {
  return {};
}
