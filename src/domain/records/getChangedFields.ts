/**
 * Returns the fields of `editedFields` that differ from `initialFields`. Saving only those keeps the changes
 * that a sync made to other fields while the form was open.
 */
export function getChangedFields<Fields extends object>(
  initialFields: Partial<Fields>,
  editedFields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(editedFields).filter(
    ([name, value]) => value !== initialFields[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
