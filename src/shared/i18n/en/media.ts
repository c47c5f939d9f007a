export const media = {
  errors: {
    image_too_large: 'This photo is too large. The limit is 100 megapixels.',
    image_unreadable: "This photo couldn't be opened. Try another one.",
    local_file_missing: 'The file is no longer on this phone. Choose it again.',
    media_not_found: 'This file is no longer available.',
    media_not_uploaded: "The file didn't finish uploading. Try again.",
    payload_too_large: 'This is too large to send.',
    picker_failed: "The camera or photo library couldn't be opened. Try again.",
    storage_full: 'The server has run out of space. Try again later.',
    unsupported_media_type: "This kind of file can't be sent.",
    upload_cancelled: 'The upload was cancelled.',
    upload_interrupted: 'The upload was interrupted. Try again.',
  },
} as const;
