import {ROUTE} from '../variables/routes';

/** Shows a route with only Home beneath it, so that Back leads to Home. */
const resetStack = (navigation, name, params) =>
  navigation.reset({index: 1, routes: [{name: ROUTE.home}, {name, params}]});

export default resetStack;
