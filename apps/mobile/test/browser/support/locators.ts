export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const figure = (page, label) => page.getByRole('group', { name: new RegExp(`^${label}: `) });
export const tripRows = (page) => page.getByTestId('trip-row').filter({ visible: true });
