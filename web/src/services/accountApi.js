import { api } from './api.js';

/** Defines a mutation that changes who is signed in, and therefore drops all cached data. */
function defineSessionMutation(builder, method, url) {
  return builder.mutation({
    query: (body) => ({ url, method, body }),
    onQueryStarted: (_body, { dispatch, queryFulfilled }) =>
      queryFulfilled.then(
        () => dispatch(api.util.resetApiState()),
        () => {},
      ),
  });
}

export const {
  useGetAccountQuery,
  useSignInMutation,
  useSignOutMutation,
  useDescribePasswordLinkQuery,
  useRedeemPasswordLinkMutation,
  useChangePasswordMutation,
} = api.injectEndpoints({
  endpoints: (builder) => ({
    getAccount: builder.query({
      query: () => ({ url: '/session', validateStatus: ({ ok, status }) => ok || status === 401 }),
      transformResponse: (body) => (body.error ? null : body),
      providesTags: ['Account'],
    }),
    signIn: defineSessionMutation(builder, 'POST', '/session'),
    signOut: defineSessionMutation(builder, 'DELETE', '/session'),
    describePasswordLink: builder.query({
      query: (token) => ({ url: '/password-link/describe', method: 'POST', body: { token } }),
    }),
    redeemPasswordLink: defineSessionMutation(builder, 'POST', '/password-link/redeem'),
    changePassword: builder.mutation({ query: (body) => ({ url: '/password', method: 'PUT', body }) }),
  }),
});
