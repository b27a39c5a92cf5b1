/** The route names of the questions, in order. */
export const BUILD_STEPS = ['Games', 'Targets', 'Storage', 'Case'];

export const BUILD_ROUTES = [...BUILD_STEPS, 'Result', 'Compare'];

/** Returns the Build stack with `routeName` on top of each earlier step, so that Back works. */
export function createBuildStackState(routeName) {
  const index = BUILD_ROUTES.indexOf(routeName);
  return { index, routes: BUILD_ROUTES.slice(0, index + 1).map((name) => ({ name })) };
}
