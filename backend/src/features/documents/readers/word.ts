import mammoth from 'mammoth';
import { readHtml } from './html';

const leaveOutPictures = mammoth.images.imgElement(async () => ({ src: '' }));

/** Goes by way of HTML, because mammoth's plain text loses tables and lists. */
export async function readWord(buffer: Buffer): Promise<string> {
  const { value } = await mammoth.convertToHtml({ buffer }, { convertImage: leaveOutPictures });
  return readHtml(value);
}
