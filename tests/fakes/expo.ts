// For running the services in plain Node. The screens' tests have the real module.
import type * as Real from 'expo';

export const reloadAppAsync: typeof Real.reloadAppAsync = async () => {};
