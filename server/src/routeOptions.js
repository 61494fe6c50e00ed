/** Returns the options of a route that has `schema` and admits only `roles`. */
export function allowRoles(roles, schema) {
  return { schema, config: { roles } };
}
