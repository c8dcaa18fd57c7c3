/** Where the browser hands a provider's answer back to the phone app. */
export const PHONE_RETURN_URL = 'tonight://welcome';
