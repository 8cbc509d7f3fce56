/** The fields of `body` that differ from the record as it was opened, so that a colleague's other changes stand. */
export const editedFields = (body, opened) =>
  Object.fromEntries(
    Object.entries(body).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
    ),
  );
