export const videoLink = (app, videoKey) => app.media.linkTo(videoKey);
