export {absoluteUrl} from './address';
export {api, authHeaders, currentAccessToken, uploadImage} from './client';
export {ApiError, NetworkError, isRefusal} from './errors';
