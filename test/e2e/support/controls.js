export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
