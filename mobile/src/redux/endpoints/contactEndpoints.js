import { findContact } from '../../db/repositories/contactRepository';
import { loadCustomerItems } from '../../summary/customerItems';
import { requestSalesSummary } from '../../summary/requestSalesSummary';
import { api, remoteApi } from '../api';

export const {
  endpoints: { getCustomerItems },
  useListContactsQuery,
  useGetContactQuery,
  useGetCustomerItemsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listContacts: build.query({
      query: (options) => (runtime) => runtime.contacts.listContacts(options),
      providesTags: ['Contact'],
      keepUnusedDataFor: 0,
    }),
    getContact: build.query({
      query: (id) => (runtime) => findContact(runtime.database, id),
      providesTags: ['Contact'],
    }),
    getCustomerItems: build.query({
      query: (subject) => (runtime) => loadCustomerItems(runtime, subject),
      providesTags: ['Contact', 'Record', 'Task', 'Vocabulary'],
    }),
  }),
});

export const { useGetSalesSummaryQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    getSalesSummary: build.query({
      query: (subject) => (runtime) => requestSalesSummary(runtime, subject),
      keepUnusedDataFor: 0,
    }),
  }),
});
