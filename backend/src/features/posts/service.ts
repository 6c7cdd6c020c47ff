export { createPost } from './createPost';
export { deletePost, removePost } from './deletePost';
export { hidePost, react, unhidePost, unreact } from './reactions';
export { getPost, listReplies, viewerOf } from './reading';
export { storeReply } from './replies';
export { lockPost } from './repository';
