import { currentAccount } from '../openAccount';

/** The signed-in rider's store. Throws when nobody is signed in. */
export const currentStore = () => currentAccount().store;
