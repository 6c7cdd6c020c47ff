import { api, fromRoute } from '../../api/api';

export const greetingApi = api.injectEndpoints({
  endpoints: (build) => ({
    greet: build.query({
      ...fromRoute('greet', (id: string) => ({ params: { id } })),
      // The owner may withdraw a greeting between two visits.
      keepUnusedDataFor: 0,
    }),
  }),
});
