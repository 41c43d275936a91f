import { findContact } from '../../db/repositories/contactRepository';
import { loadCustomerItems } from '../../summary/customerItems';
import { requestSalesSummary } from '../../summary/requestSalesSummary';
import { api } from '../api';

export const {
  endpoints: { getCustomerItems },
  useListContactsQuery,
  useGetContactQuery,
  useGetCustomerItemsQuery,
  useGetSalesSummaryQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listContacts: build.query({ query: () => (runtime) => runtime.contacts.listContacts(), providesTags: ['Contact'] }),
    getContact: build.query({
      query: (id) => (runtime) => findContact(runtime.database, id),
      providesTags: ['Contact'],
    }),
    getCustomerItems: build.query({
      query: (subject) => (runtime) => loadCustomerItems(runtime, subject),
      providesTags: ['Contact', 'Record', 'Task', 'Vocabulary'],
    }),
    getSalesSummary: build.query({
      query: (subject) => (runtime) => requestSalesSummary(runtime, subject),
      keepUnusedDataFor: 0,
    }),
  }),
});
