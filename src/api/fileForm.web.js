export async function fileForm({ uri, name }) {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
