export const fullName = (key) => `${key}.jpg`;
export const thumbnailName = (key) => `${key}.webp`;

export const photoLink = (app, key) => app.media.linkTo(fullName(key));
export const thumbnailLink = (app, key, now) => app.media.linkTo(thumbnailName(key), now);
