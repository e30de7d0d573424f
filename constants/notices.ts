/** Values of a Notice's `audience` other than a party id. */
export const MEMBERS_AUDIENCE = 'members';
export const ADMINISTRATORS_AUDIENCE = 'administrators';
