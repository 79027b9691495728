import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {OfferStatus} from '@townbell/domain/content/offer';
import type {Municipality} from '@townbell/domain/municipality/municipality';

export type TabParamList = {
  Home: undefined;
  Map: {placeId?: string} | undefined;
  Events: undefined;
  Report: undefined;
  More: undefined;
};

/** Parameters are identifiers, never items. An editor without an identifier creates a new item. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Search: undefined;
  Saved: undefined;
  NewsList: undefined;
  NewsDetail: {newsId: string};
  PlaceDetail: {placeId: string};
  EventDetail: {eventId: string};
  OffersNearby: undefined;
  OfferDetail: {offerId: string};
  RouteList: undefined;
  RouteDetail: {routeId: string};
  ArView: undefined;
  TourList: undefined;
  TourView: {tourId: string};

  MyReports: undefined;
  MyReportDetail: {localId: string};
  ReportDraftEditor: {localId: string};

  Website: undefined;
  NotificationSettings: undefined;
  OfflineData: undefined;
  LegalText: {document: keyof Municipality['legal']};
  DataCredits: undefined;
  DeleteMyData: undefined;

  BusinessPortal: {status?: OfferStatus} | undefined;
  OfferEditor: {offerId?: string; copiedOfferId?: string} | undefined;
  OwnPlaceList: undefined;
  OwnPlaceEditor: {placeId: string};

  StaffPortal: undefined;
  StaffInbox: undefined;
  StaffReportDetail: {reportId: string};
  StaffReportReply: {reportId: string};
  StaffReportNote: {reportId: string};
  StaffReportForward: {reportId: string};
  StaffNewsList: undefined;
  NewsEditor: {newsId?: string} | undefined;
  StaffPlaceList: undefined;
  PlaceEditor: {placeId?: string} | undefined;
  StaffEventList: undefined;
  EventEditor: {eventId?: string} | undefined;
  StaffRouteList: undefined;
  RouteEditor: {routeId?: string} | undefined;
  StaffTourList: undefined;
  TourEditor: {tourId?: string} | undefined;
  StaffOfferList: {businessId?: string} | undefined;
  StaffBusinessList: undefined;
  BusinessEditor: {businessId?: string} | undefined;
  StaffAccountList: undefined;
  StaffAccountEditor: undefined;
  StaffImport: {collection?: 'places' | 'events' | 'routes'} | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;
