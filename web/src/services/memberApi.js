import { api } from './api.js';

export const { useGetMembersQuery, useInviteMemberMutation, useUpdateMemberMutation, useCreatePasswordLinkMutation } =
  api.enhanceEndpoints({ addTagTypes: ['Member'] }).injectEndpoints({
    endpoints: (builder) => ({
      getMembers: builder.query({ query: () => '/members', providesTags: ['Member'] }),
      inviteMember: builder.mutation({
        query: (body) => ({ url: '/members', method: 'POST', body }),
        invalidatesTags: ['Member'],
      }),
      updateMember: builder.mutation({
        query: ({ id, ...body }) => ({ url: `/members/${id}`, method: 'PATCH', body }),
        invalidatesTags: ['Member', 'Account'],
      }),
      createPasswordLink: builder.mutation({
        query: (id) => ({ url: `/members/${id}/password-link`, method: 'POST' }),
      }),
    }),
  });
