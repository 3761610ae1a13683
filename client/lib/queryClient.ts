import { QueryClient } from "@tanstack/react-query";

const minute = 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The socket says what is stale, and a failed query is fetched again when the server is back.
      staleTime: 10 * minute,
      gcTime: 60 * minute,
      retry: false,
      networkMode: "always",
      refetchOnWindowFocus: false,
    },
  },
});
