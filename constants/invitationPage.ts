/** Id of the JSON `<script>` element through which the invitation page passes its preview to the app. */
export const EMBEDDED_INVITATION_ID = 'embedded-invitation';

/** Directory of the web build that holds the Open Graph images. */
export const COVER_IMAGE_DIRECTORY = 'covers';

/** Fills any invitation cover whose size is not measured yet; the cover clips the excess. */
export const UNMEASURED_COVER_SIZE = { width: 560, height: 480 } as const;
