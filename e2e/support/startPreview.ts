import {buildPreview, servePreview} from '../../scripts/preview';

/** Serves a release build of the preview, unless `PREVIEW_URL` names a running one. */
export default async function startPreview(): Promise<
  (() => void) | undefined
> {
  if (process.env.PREVIEW_URL) {
    return;
  }
  buildPreview();
  const {url, stop} = await servePreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
