export { createPost } from './createPost';
export { deletePost, removePost } from './deletePost';
export { hidePost, react, unhidePost, unreact } from './reactions';
export { getPost, listReplies } from './reading';
export { storeReply } from './replies';
export { screenRepliesOf } from './replyCountRepository';
export { lockPost } from './repository';
export { viewerOf } from './viewer';
