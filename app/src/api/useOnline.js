import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribe = listener => onlineManager.subscribe(listener);
const isOnline = () => onlineManager.isOnline();

/** Whether our server can be reached; true until known otherwise. */
export const useOnline = () => useSyncExternalStore(subscribe, isOnline);
