import { api } from './api.js';

export const {
  useGetWebhookQuery,
  useSaveWebhookMutation,
  useRemoveWebhookMutation,
  useRotateWebhookSecretMutation,
  useSendTestEventMutation,
  useListDeliveriesQuery,
  useGetDeliveryPayloadQuery,
  useReplayDeliveryMutation,
  useReplayFailedDeliveriesMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Webhook'] }).injectEndpoints({
  endpoints(builder) {
    const defineMutation = (query) => builder.mutation({ query, invalidatesTags: ['Webhook'] });
    return {
      getWebhook: builder.query({ query: () => '/webhook', providesTags: ['Webhook'] }),
      saveWebhook: defineMutation((body) => ({ url: '/webhook', method: 'PUT', body })),
      removeWebhook: defineMutation(() => ({ url: '/webhook', method: 'DELETE' })),
      rotateWebhookSecret: defineMutation(() => ({ url: '/webhook/secret', method: 'POST' })),
      sendTestEvent: defineMutation(() => ({ url: '/webhook/test', method: 'POST' })),
      listDeliveries: builder.query({
        query: (params) => ({ url: '/webhook/deliveries', params }),
        providesTags: ['Webhook'],
      }),
      getDeliveryPayload: builder.query({ query: (id) => `/webhook/deliveries/${id}/payload` }),
      replayDelivery: defineMutation((id) => ({ url: `/webhook/deliveries/${id}/replay`, method: 'POST' })),
      replayFailedDeliveries: defineMutation(() => ({ url: '/webhook/deliveries/replay-failed', method: 'POST' })),
    };
  },
});
