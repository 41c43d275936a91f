import { API_BASE, API_HEADERS, api } from './api.js';

export const getTemplateUrl = (lang) => `${API_BASE}/imports/template?lang=${lang}`;

/** Uses `XMLHttpRequest` because `fetch` reports no upload progress. */
function uploadFile({ file, onProgress }, { signal }) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${API_BASE}/imports?${new URLSearchParams({ fileName: file.name })}`);
    request.responseType = 'json';
    const headers = { ...API_HEADERS, 'Content-Type': 'application/octet-stream' };
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(Math.floor((100 * loaded) / total));
    request.onloadend = () => {
      const { status, response } = request;
      resolve(status === 201 ? { data: response } : { error: { status, code: 'NETWORK_ERROR', ...response?.error } });
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(file);
  });
}

export const {
  useListImportsQuery,
  useGetImportQuery,
  usePreviewImportQuery,
  useUploadImportMutation,
  useCheckImportMutation,
  useCommitImportMutation,
  useRevertImportMutation,
  useDiscardImportMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Import'] }).injectEndpoints({
  endpoints(builder) {
    const buildRequest =
      (action) =>
      ({ id, ...body }) => ({ url: `/imports/${id}/${action}`, method: 'POST', body });
    const defineAction = (action) => builder.mutation({ query: buildRequest(action), invalidatesTags: ['Import'] });
    return {
      listImports: builder.query({ query: () => '/imports', providesTags: ['Import'], keepUnusedDataFor: 0 }),
      getImport: builder.query({ query: (id) => `/imports/${encodeURIComponent(id)}`, providesTags: ['Import'] }),
      previewImport: builder.query({ query: buildRequest('preview') }),
      uploadImport: builder.mutation({ queryFn: uploadFile }),
      checkImport: defineAction('check'),
      commitImport: defineAction('commit'),
      revertImport: defineAction('revert'),
      discardImport: builder.mutation({ query: (id) => ({ url: `/imports/${id}`, method: 'DELETE' }) }),
    };
  },
});
