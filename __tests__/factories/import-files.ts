// The same two pages, as each program saves them.

export const TIDES = {
  url: 'https://example.org/tides?a=1&b=2',
  title: 'Tides, "high" & low',
  addedAt: '2023-11-14T22:13:20.000Z',
};
export const PEACH = { url: 'https://example.fr/p%C3%AAche', title: 'La pêche', addedAt: '2024-03-09T16:00:00.000Z' };

export const IMPORT_FILES = {
  'chrome.html': `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<!-- This is an automatically generated file. -->
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
    <DT><H3 ADD_DATE="1600000000" PERSONAL_TOOLBAR_FOLDER="true">Bookmarks bar</H3>
    <DL><p>
        <DT><H3>Empty</H3>
        <DL><p>
        </DL><p>
        <DT><H3>Sea &amp; shore</H3>
        <DD>A folder's description
        <DL><p>
            <DT><A HREF="https://example.org/tides?a=1&b=2" ADD_DATE="1700000000" TAGS="moon,to read">Tides, &quot;high&quot; &amp; low</A>
            <DD>A note
        </DL><p>
        <HR>
        <DT><A HREF="javascript:print()" ADD_DATE="0">Print</A>
    </DL><p>
    <DT><A HREF="https://example.fr/pêche" ADD_DATE="1710000000000000" ICON="data:image/png;base64,AAAA">La pêche</A>
</DL><p>
`,
  'pocket.html': `<!DOCTYPE html>
<html><head><title>Pocket Export</title></head><body>
<h1>Unread</h1>
<ul><li><a href="https://example.org/tides?a=1&amp;b=2" time_added="1700000000" tags="moon,to read">Tides, "high" &amp; low</a></li></ul>
<h1>Read Archive</h1>
<ul><li><a href="https://example.fr/p%C3%AAche" time_added="1710000000" tags="">La pêche</a></li></ul>
</body></html>
`,
  'pocket.csv': `title,url,time_added,tags,status
"Tides, ""high"" & low",https://example.org/tides?a=1&b=2,1700000000,moon|to read,unread
La pêche,https://example.fr/p%C3%AAche,1710000000,,archive
`,
  'instapaper.csv': `URL,Title,Selection,Folder,Timestamp,Tags
https://example.org/tides?a=1&b=2,"Tides, ""high"" & low","See https://other.example/,
which is no bookmark",Sea,1700000000,"[""moon"",""to read""]"
https://example.fr/p%C3%AAche,La pêche,,Unread,1710000000,[]
`,
  'raindrop.csv': `id,title,note,excerpt,url,folder,tags,created,cover,highlights,favorite
1,"Tides, ""high"" & low",,Twice a day,https://example.org/tides?a=1&b=2,Nature / Sea,"moon, to read",2023-11-14T22:13:20.000Z,https://cdn.example/cover.png,,true
2,La pêche,,,https://example.fr/p%C3%AAche,Unsorted,,2024-03-09T16:00:00.000Z,,,false
`,
  'rss.xml': `<?xml version="1.0" encoding="UTF-8"?>
<?xml-stylesheet href="/feed.xsl"?>
<rss version="2.0" xmlns:atom="http://www.w3.org/2005/Atom"><channel>
<title>News</title><link>https://example.org/</link><atom:link rel="self" href="https://example.org/feed"/>
<image><url>https://example.org/logo.png</url><link>https://example.org/</link></image>
<item><title><![CDATA[Tides, "high" &#038; low]]></title><link>
  https://example.org/tides?a=1&amp;b=2
</link><pubDate>Tue, 14 Nov 2023 17:13:20 EST</pubDate><description>&lt;a href="https://other.example/"&gt;</description></item>
<item><title>La pêche</title><guid>https://example.fr/pêche</guid><pubDate>9 Mar 2024 17:00 +0100</pubDate>
<enclosure url="https://example.fr/a.mp3"/></item>
</channel></rss>
`,
  'atom.xml': `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://example.org/news/"><title>News</title>
<entry><title type="html">Tides, "high" &amp;amp; &lt;i&gt;low&lt;/i&gt;</title><link rel="edit" href="/edit/1"/><link href="../tides?a=1&amp;b=2"/>
<updated>2025-01-01T00:00:00Z</updated><published>2023-11-14T23:13:20+01:00</published></entry>
<entry><source><title>Elsewhere</title><link href="https://other.example/"/></source>
<title type="xhtml"><div>La <b>pêche</b></div></title><link rel="alternate" href="https://example.fr/pêche"/><updated>2024-03-09T16:00:00Z</updated></entry>
</feed>
`,
  'sitemap.xml': `<?xml version="1.0" encoding="UTF-8"?>
<!-- made by <a generator> -->
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
<url><image:image><image:loc>https://example.org/a.png</image:loc></image:image><loc>https://example.org/tides?a=1&amp;b=2</loc><lastmod>2024-01-01</lastmod></url>
<url><xhtml:link rel="alternate" hreflang="de" href="https://example.de/"/><loc><![CDATA[https://example.fr/pêche]]></loc></url>
</urlset>
`,
  'chrome.json': `{"roots": {"bookmark_bar": {"name": "Bookmarks bar", "type": "folder", "children": [
  {"name": "Tides, \\"high\\" & low", "url": "https://example.org/tides?a=1&b=2", "date_added": "13344473600000000"}]},
  "other": {"children": [{"name": "La pêche", "url": "https://example.fr/pêche", "date_added": "13354473600000000"}]}}, "version": 1}
`,
  'list.txt': `1. https://example.org/tides?a=1&b=2

- example.fr/pêche
`,
};

/** Bytes or text as the file picker hands them to `device`. */
export const pickedFile = (device, content) => ({
  name: 'picked',
  copyTo: (path) => device.platform.files.append(path, Buffer.from(content)),
});
