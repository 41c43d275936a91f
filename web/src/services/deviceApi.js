import { api } from './api.js';

export const { useGetDevicesQuery, useRevokeDeviceMutation, useCreatePairingCodeMutation, useGetPairingStatusQuery } =
  api.enhanceEndpoints({ addTagTypes: ['Device'] }).injectEndpoints({
    endpoints: (builder) => ({
      getDevices: builder.query({ query: () => '/devices', providesTags: ['Device'] }),
      revokeDevice: builder.mutation({
        query: (id) => ({ url: `/devices/${id}`, method: 'DELETE' }),
        invalidatesTags: ['Device'],
      }),
      createPairingCode: builder.mutation({
        query: (memberId) => ({ url: '/pairing-codes', method: 'POST', body: { memberId } }),
        // The browser's clock can differ from the server's, so the countdown does not use `expiresAt`.
        transformResponse: (code) => ({ ...code, deadlineMs: Date.now() + code.lifetimeSeconds * 1000 }),
      }),
      getPairingStatus: builder.query({ query: (id) => `/pairing-codes/${id}` }),
    }),
  });
