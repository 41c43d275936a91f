import { api } from './api.js';

export const { useSaveBrandingMutation } = api.injectEndpoints({
  endpoints: (builder) => ({
    saveBranding: builder.mutation({
      /** `logoFile` is the new logo, null to remove the logo, or undefined to keep it. */
      async queryFn({ logoFile, ...body }, _queryApi, _options, sendRequest) {
        if (logoFile !== undefined) {
          const result = await sendRequest({
            url: '/branding/logo',
            method: logoFile ? 'PUT' : 'DELETE',
            body: logoFile ?? undefined,
          });
          if (result.error) return result;
        }
        return sendRequest({ url: '/branding', method: 'PUT', body });
      },
      invalidatesTags: ['Account'],
    }),
  }),
});
