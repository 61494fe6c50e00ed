/** Undoes the dev seed for one district, so that the unconfirmed-number flow can be tried. */
export default async function registerBranchConfirmationRoutes(app) {
  app.delete(
    '/branch-confirmations/:regionCode',
    { config: { isPublic: true } },
    async (request, reply) => {
      await app.dependencies.database.query(
        'DELETE FROM branch_confirmations WHERE region_code = $1',
        [request.params.regionCode],
      );
      return reply.code(204).send();
    },
  );
}
