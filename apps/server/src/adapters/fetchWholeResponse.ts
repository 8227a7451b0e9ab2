/** Resolves once the body has arrived. Passed to ky, it extends the timeout and retries to the body. */
export const fetchWholeResponse: typeof fetch = async (input, options) => {
  const response = await fetch(input, options);
  return response.body ? new Response(await response.arrayBuffer(), response) : response;
};
