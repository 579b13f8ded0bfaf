from rest_framework.views import APIView


class PublicView(APIView):
    # Without authentication classes, a stale Authorization header cannot cause a 401.
    authentication_classes = ()
    permission_classes = ()
