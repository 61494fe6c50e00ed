/** Returns the arguments of `navigation.navigate` that return to the tabs and show `tabName`. */
export function getTabRoute(tabName, params) {
  return ['Tabs', { screen: tabName, params }, { pop: true }];
}
