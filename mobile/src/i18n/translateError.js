/** Returns the user's wording of `error.code`, from `t`'s own namespace first and then from `common`. */
export function translateError(t, error) {
  return t([`errors.${error?.code}`, `common:errors.${error?.code}`, 'common:errors.INTERNAL_ERROR']);
}
