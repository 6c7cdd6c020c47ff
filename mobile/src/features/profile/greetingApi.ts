import { api, fromRoute } from '../../api/api';

export const { useGreetQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    greet: build.query(fromRoute('greet', (id: string) => ({ params: { id } }))),
  }),
});
