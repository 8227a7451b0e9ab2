import {
  bookingEndpoints,
  reviewEndpoints,
  type Booking,
  type HiddenAuthor,
  type Page,
  type PublicReview,
} from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey } from './queryKeys';
import { useApiMutation, type ApiMutationResult } from './useApiMutation';
import {
  useApiQuery,
  usePagedApiQuery,
  type ApiQueryResult,
  type PagedQueryResult,
} from './useApiQuery';

const HIDDEN_AUTHOR_OPTIONS = {
  invalidatedEndpoints: [reviewEndpoints.listReviews, reviewEndpoints.listHiddenAuthors],
};

export function useReviewsQuery(roomId: string): PagedQueryResult<Page<PublicReview>> {
  return usePagedApiQuery(reviewEndpoints.listReviews, { params: { id: roomId }, query: {} });
}

export function useHiddenAuthorsQuery(): ApiQueryResult<Page<HiddenAuthor>> {
  return useApiQuery(reviewEndpoints.listHiddenAuthors, {});
}

export function useHideAuthorMutation(): ApiMutationResult<typeof reviewEndpoints.hideAuthor> {
  return useApiMutation(reviewEndpoints.hideAuthor, HIDDEN_AUTHOR_OPTIONS);
}

export function useUnhideAuthorMutation(): ApiMutationResult<typeof reviewEndpoints.unhideAuthor> {
  return useApiMutation(reviewEndpoints.unhideAuthor, HIDDEN_AUTHOR_OPTIONS);
}

export function useSaveReviewMutation(): ApiMutationResult<typeof reviewEndpoints.saveReview> {
  const queryClient = useQueryClient();
  return useApiMutation(reviewEndpoints.saveReview, {
    onSuccess: (review) =>
      queryClient.setQueryData<Booking>(
        getQueryKey(bookingEndpoints.getBooking, { params: { id: review.bookingId } }),
        (booking) => booking && { ...booking, review },
      ),
  });
}
