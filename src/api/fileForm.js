/** A multipart body whose `file` is the local file at `uri`. */
export async function fileForm({ uri, name, type }) {
  const form = new FormData();
  form.append('file', { uri, name, type });
  return form;
}
